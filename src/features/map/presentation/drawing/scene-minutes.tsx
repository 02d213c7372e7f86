import type { ReactNode } from 'react';
import { Path, Text } from 'react-native-svg';

import { readableOn } from '@/core/domain/contrast';
import { useLanguage } from '@/core/i18n/use-language';
import { fontFamily } from '@/core/platform/script';
import { useColours } from '@/core/theme';

import type { MinuteMark } from '../../domain/scene';
import { pillPath } from '../../domain/svg-paths';
import { colourOfMinutes, TIME_BANDS } from '../../domain/time-bands';
import { digitsOf } from '../../domain/with-minutes';

/**
 * One path and one run of text for each band, however many stations there are.
 * Digits join nothing, so each can be given its own place in the run.
 */
export function SceneMinutes({
  marks,
}: {
  marks: readonly MinuteMark[];
}): ReactNode {
  const colours = useColours();
  const language = useLanguage();
  return TIME_BANDS.flatMap(({ colour }) => {
    const band = marks.filter(
      (mark) => colourOfMinutes(mark.minutes) === colour,
    );
    if (band.length === 0) return [];
    const { fill, tone } = readableOn(colour);
    const digits = band.flatMap((mark) => digitsOf(mark, language));
    return [
      <Path
        key={colour}
        d={band.map(pillPath).join('')}
        stroke={fill}
        strokeWidth={band[0].height}
        strokeLinecap="round"
      />,
      <Text
        key={`${colour} digits`}
        testID="map-minutes"
        x={digits.map(({ x }) => x)}
        y={digits.map(({ y }) => y)}
        fill={colours[tone]}
        fontFamily={fontFamily(language, 'bold')}
        fontSize={band[0].fontSize}
      >
        {digits.map(({ digit }) => digit).join('')}
      </Text>,
    ];
  });
}
