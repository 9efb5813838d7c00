import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** On a tablet everything keeps to one readable column. */
export const COLUMN = 'w-full max-w-xl self-center';

export interface ScreenFrame extends PropsWithChildren {
  title?: string;
  /** For a Back that does something other than leave the screen. */
  onBack?: () => void;
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  /** For a child that is a list and scrolls by itself. */
  unscrolled?: boolean;
}

function Header({ title, onBack }: Pick<ScreenFrame, 'title' | 'onBack'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);
  const goBack = onBack ?? (isFirst ? undefined : navigation.goBack);

  return (
    <View className={`min-h-14 flex-row items-center px-2 py-1 ${COLUMN}`}>
      <View className="w-11">
        {goBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
      </View>
      <Text role="heading" variant="heading" centred className="flex-1">
        {title}
      </Text>
      <View className="w-11" />
    </View>
  );
}

export function Screen({
  title,
  onBack,
  pinned,
  footer,
  scrollRef,
  unscrolled,
  children,
}: ScreenFrame) {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {title !== undefined && <Header title={title} onBack={onBack} />}
        {pinned && <View className={`px-5 pb-2 ${COLUMN}`}>{pinned}</View>}
        {unscrolled ? (
          children
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View className={`grow gap-4 px-5 pb-5 pt-3 ${COLUMN}`}>{children}</View>
          </ScrollView>
        )}
        {footer && <View className={`gap-2 px-5 pb-3 pt-2 ${COLUMN}`}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
