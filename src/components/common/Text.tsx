import { isRightToLeft, type Language } from '@lamplit/core';
import { Platform, Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useDirection } from '../../hooks/useLocale';
import { usePalette } from '../../hooks/usePalette';

/** Text grows with the phone's setting up to twice its size, which every layout allows for. */
export const MAX_TEXT_SCALE = 2;

const PLAIN = 'font-plain';
// The weight is for the scripts that fall back on the system's font.
const STRONG = 'font-strong font-bold';

const VARIANTS = {
  small: ['text-small', PLAIN],
  label: ['text-small', STRONG],
  body: ['text-body', PLAIN],
  strong: ['text-body', STRONG],
  heading: ['text-heading', STRONG],
  title: ['text-title', STRONG],
  display: ['text-display', STRONG],
  passage: ['text-passage', PLAIN],
  passageLarge: ['text-passage-large', PLAIN],
} as const;
export type TextVariant = keyof typeof VARIANTS;

/** Scripture in these scripts needs a font that has all its marks, and Arabic more room for them. */
const SCRIPTS: Partial<Record<Language, { font: string; size?: string }>> = {
  ar: { font: 'font-arabic', size: 'text-passage-tall' },
  he: { font: 'font-hebrew' },
  hi: { font: 'font-devanagari' },
  pa: { font: 'font-gurmukhi' },
};

// iOS mirrors `left` with the layout, and a browser does not.
const startEdge = (direction: 'ltr' | 'rtl') =>
  direction === 'rtl' && Platform.OS === 'web' ? 'right' : 'left';

interface Props extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorName;
  centred?: boolean;
  /** For scripture, which keeps its own script and direction whatever the phone's are. */
  language?: Language;
}

export function Text({
  variant = 'body',
  color = 'ink',
  centred,
  language,
  className = '',
  ...rest
}: Props) {
  const layout = useDirection();
  const [size, font] = VARIANTS[variant];
  const script = language && SCRIPTS[language];
  const direction = language ? (isRightToLeft(language) ? 'rtl' : 'ltr') : layout;

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      accessibilityLanguage={language}
      className={`max-w-full ${script?.size ?? size} ${script?.font ?? font} ${className}`}
      style={{
        color: usePalette()[color],
        textAlign: centred ? 'center' : startEdge(direction),
        direction,
        writingDirection: direction,
      }}
      {...rest}
    />
  );
}
