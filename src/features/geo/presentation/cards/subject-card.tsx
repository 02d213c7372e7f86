import type { ReactNode } from 'react';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import type { Side } from '@/features/advice/domain/end';
import { placeNameIn } from '@/features/network/domain/place-name';

import type { Subject } from '../../domain/subject';
import { CardText } from './card-text';
import { EndButtons } from './end-buttons';
import { WalkCard } from './walk-card';

interface Props {
  readonly subject: Subject;
  readonly choosing: Side | undefined;
}

/** The card while the rider has picked nothing. */
export function SubjectCard({ subject, choosing }: Props): ReactNode {
  const t = useStrings('geo');
  const language = useLanguage();
  if (subject.kind === 'walk') return <WalkCard doors={subject.doors} />;
  return (
    <>
      <CardText
        title={
          subject.kind === 'street'
            ? placeNameIn(language, subject.street)
            : undefined
        }
        detail={t(choosing ? 'tapToChoose' : 'holdToChoose')}
      />
      {choosing && <EndButtons end={undefined} choosing={choosing} />}
    </>
  );
}
