import type { ComponentProps } from 'react';

import type { Note } from '@/core/widgets/note';

export type TripNote = ComponentProps<typeof Note>;
