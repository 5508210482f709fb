import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../context/ThemeContext';
import { getBand } from '../../domain/estimate/score';
import { AppText } from '../AppText';

const SIZE = 100;
const RADIUS = 44;
const START_DEGREES = 135;
const SWEEP_DEGREES = 270;
const COLOR_BY_BAND = { underpaid: 'chartAmber', fair: 'chartMiddle', well: 'success' } as const;

function buildArcPath(fraction: number): string {
  const formatPoint = (degrees: number): string => {
    const radians = (degrees * Math.PI) / 180;
    return `${SIZE / 2 + RADIUS * Math.cos(radians)} ${SIZE / 2 + RADIUS * Math.sin(radians)}`;
  };
  const sweep = Math.max(SWEEP_DEGREES * fraction, 1);
  return `M ${formatPoint(START_DEGREES)} A ${RADIUS} ${RADIUS} 0 ${Number(sweep > 180)} 1 ${formatPoint(START_DEGREES + sweep)}`;
}

export function ScoreGauge({ score }: { score: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const arcProps = { fill: 'none', strokeWidth: 9, strokeLinecap: 'round' } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={t('estimate.gauge.description', { score })}
      style={styles.gauge}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path {...arcProps} d={buildArcPath(1)} stroke={colors.inset} />
        <Path
          {...arcProps}
          d={buildArcPath(score / 100)}
          stroke={colors[COLOR_BY_BAND[getBand(score)]]}
        />
      </Svg>
      <AppText variant="display" allowFontScaling={false}>
        {score}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        allowFontScaling={false}
        style={styles.scale}
      >
        {t('estimate.gauge.scale')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  scale: { position: 'absolute', bottom: 4 },
});
