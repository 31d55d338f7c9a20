import type { ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import type { Tone } from '../../theme/colors';

export interface FactSectionProps {
  title: string;
  tone: Tone;
  facts: [icon: IconName, title: string, text: string][];
}

export function FactSection({ title, tone, facts }: FactSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {facts.map(([icon, factTitle, text]) => (
          <ListRow key={factTitle} icon={icon} tone={tone} title={factTitle} subtitle={text} />
        ))}
      </RowGroup>
    </>
  );
}
