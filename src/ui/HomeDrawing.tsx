import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from './theme';

/** A house inside a treated perimeter. */
export function HomeDrawing() {
  const { accent, accentSoft, surface, onStrong } = useColors();
  return (
    <View aria-hidden style={{ alignItems: 'center' }}>
      <Svg width={240} height={140} viewBox="0 0 240 140">
        <Path d="M26 124a94 94 0 0 1 188 0z" fill={accentSoft} />
        <G stroke={accent} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d="M14 124a106 106 0 0 1 212 0" strokeDasharray="0.1 9.8" />
          <Path d="M80 124V82l40-32 40 32v42z" fill={surface} />
          <Path d="M70 90l50-40 50 40M143 68V55h10v21M4 124h232" />
          <Rect x={93} y={94} width={19} height={30} rx={2} fill={accentSoft} />
          <Rect x={124} y={92} width={18} height={16} rx={2} />
          <Path d="M56 124v-22" />
          <Circle cx={56} cy={101} r={10} fill={surface} />
          <Path d="M150 99l19-7 19 7v13c0 11-8 18-19 22-11-4-19-11-19-22z" fill={accent} />
          <Path d="M161 112l6 6 11-12" stroke={onStrong} />
        </G>
      </Svg>
    </View>
  );
}
