import { z } from 'zod';

import { nearestStation } from '@/features/network/domain/distance';
import { stationOf } from '@/features/network/domain/lookup';

import { findQuestion, searchQuestion } from './find-question';
import { onwardQuestion } from './onward-question';
import type { Question } from './question';
import { positionSchema } from './request-schemas';
import {
  earliestQuestion,
  latestQuestion,
  planQuestion,
} from './routing-questions';
import { tripQuestion } from './trip-question';

export const QUESTIONS: Readonly<Record<string, Question>> = {
  plan: planQuestion,
  earliest: earliestQuestion,
  latest: latestQuestion,
  search: searchQuestion,
  find: findQuestion,
  trip: tripQuestion,
  onward: onwardQuestion,

  nearest({ bundle }, body) {
    const position = positionSchema.parse(body);
    const { station, metres } = nearestStation(bundle.stations, position);
    return { station: station.id, metres };
  },

  station: ({ bundle }, body) => stationOf(bundle, z.string().parse(body)),
};
