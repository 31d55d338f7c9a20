import { Fragment, type ReactElement } from 'react';

import { ListRow } from '../components/ListRow';
import { RowGroup } from '../components/RowGroup';
import { SectionHeader } from '../components/SectionHeader';
import { COLLEGE_SECTIONS, type FeatureRow, useFeatureEntries, YOU_SECTIONS } from './feature';
import { useAppNavigation } from './types';

const SECTION_TITLES = { collegeRows: COLLEGE_SECTIONS, youRows: YOU_SECTIONS };

/** The rows that the features registered for the College or the You tab, under their headings. */
export function FeatureRows({ slotName }: { slotName: keyof typeof SECTION_TITLES }): ReactElement {
  const navigation = useAppNavigation();
  const rows = useFeatureEntries<FeatureRow<string>>((feature) => feature[slotName]);
  return (
    <>
      {Object.entries(SECTION_TITLES[slotName]).map(([section, title]) => {
        const sectionRows = rows.filter((row) => row.section === section);
        if (sectionRows.length === 0) return null;
        return (
          <Fragment key={section}>
            <SectionHeader title={title} />
            <RowGroup>
              {sectionRows.map((row) =>
                'component' in row ? (
                  <row.component key={row.key} />
                ) : (
                  <ListRow
                    key={row.key}
                    icon={row.icon}
                    tone={row.tone}
                    title={row.title}
                    subtitle={row.subtitle}
                    onPress={() => navigation.navigate(row.routeName as never)}
                  />
                ),
              )}
            </RowGroup>
          </Fragment>
        );
      })}
    </>
  );
}
