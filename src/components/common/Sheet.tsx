import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeProvider } from '../../providers/ThemeProvider';
import { IconButton } from './IconButton';
import { COLUMN } from './Screen';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A question or a choice over the screen. It shows for as long as the caller renders it. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeProvider>
        <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="min-h-11 grow" />
          <View
            className={`shrink rounded-t-3xl bg-page ${COLUMN}`}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pe-2 ps-5 pt-3">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView tabIndex={0}>
              <View className="gap-3 px-5 pb-5 pt-2">{children}</View>
            </ScrollView>
          </View>
        </View>
      </ThemeProvider>
    </Modal>
  );
}
