import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from '../domain/status';
import { TONES, useColors, type ColorName } from './theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ glyph: Drawing, color = 'muted', size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
}

interface IconTileProps {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export function IconTile({ glyph, tone = 'good', size = 36 }: IconTileProps) {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[TONES[tone].soft],
      }}
    >
      <Icon glyph={glyph} color={TONES[tone].strong} size={Math.round(size * 0.54)} />
    </View>
  );
}
