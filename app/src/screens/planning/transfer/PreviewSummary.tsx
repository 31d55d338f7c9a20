import type { EitherOrPair } from '@sopan/domain/marksTransfer/eitherOr';
import { formatCount, formatList } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { HeroCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Metric } from '../../../components/Metric';
import { RowGroup } from '../../../components/RowGroup';
import { Row } from '../../../components/Stack';
import { Switch } from '../../../components/Switch';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import type { AssessmentData } from '../usePlanData';
import type { ImportEditor } from './useImportPreview';

interface PreviewSummaryProps {
  data: AssessmentData;
  editor: ImportEditor;
  fileName: string;
  onAddOutcome: (coCode: string) => void;
  onShowProblems: () => void;
}

/** The totals of an import, and the decisions that it leaves to the user. */
export function PreviewSummary({
  data: { course, assessment },
  editor,
  fileName,
  onAddOutcome,
  onShowProblems,
}: PreviewSummaryProps): ReactElement {
  const {
    changes,
    unchangedCount,
    blankedCount,
    missingStudents,
    drafts,
    eitherOrPairs,
    problem,
    labels,
  } = editor.preview;
  const replacedCount = changes.filter(({ oldValue }) => oldValue !== null).length;
  const errorCount = editor.preview.validationErrors.length;
  const [unknownCoCode] = editor.preview.unknownCoCodes;
  const missingLabels = assessment.items
    .map(({ label }) => label)
    .filter((label) => !labels.includes(label));

  function renderPair(pair: EitherOrPair): ReactElement {
    const title = pair
      .map((indexes) => indexes.map((index) => drafts[index]?.label).join(' + '))
      .join(' or ');
    return (
      <ListRow
        key={pair.join()}
        title={title}
        subtitle="Students answered one of these, so it is saved as an either/or choice."
        trailing={
          <Switch
            label={title}
            value={editor.acceptedPairs.includes(pair)}
            onChange={() => editor.togglePair(pair)}
          />
        }
      />
    );
  }

  return (
    <>
      <HeroCard>
        <Metric
          label={fileName}
          value={String(changes.length)}
          suffix={changes.length === 1 ? 'mark will change' : 'marks will change'}
        />
        <Row wraps gap={spacing.xs}>
          <Badge label={`${changes.length - replacedCount} new`} />
          <Badge label={`${replacedCount} replaced`} />
          <Badge label={`${unchangedCount} the same`} />
        </Row>
        <Text variant="secondary">
          {`${editor.preview.matchedStudentCount} of ${formatCount(course.studentCount, 'student')} matched by roll number`}
        </Text>
      </HeroCard>
      {problem && <Banner tone="danger" message={problem} />}
      {errorCount > 0 && (
        <Banner
          tone="danger"
          message={`${formatCount(errorCount, 'problem')} in the sheet will be skipped.`}
          action={{ label: 'Show', onPress: onShowProblems }}
        />
      )}
      {unknownCoCode && (
        <Banner
          tone="warning"
          message={`The sheet uses ${unknownCoCode}, which this course doesn't have.`}
          action={{ label: `Add ${unknownCoCode}`, onPress: () => onAddOutcome(unknownCoCode) }}
        />
      )}
      {!problem && missingLabels.length + missingStudents.length > 0 && (
        <Banner
          tone="neutral"
          title="Nothing to import for these, so they stay as they are"
          message={[
            formatList(missingLabels),
            formatList(
              missingStudents.map(({ name }) => name),
              3,
            ),
          ]
            .filter(Boolean)
            .join('; ')}
        />
      )}
      {(blankedCount > 0 || eitherOrPairs.length > 0) && (
        <RowGroup>
          {blankedCount > 0 && (
            <ListRow
              title={`Erase ${formatCount(blankedCount, 'saved mark')}`}
              subtitle={`Blank in the sheet. ${editor.erasesBlanks ? 'Importing erases what is saved.' : 'What is saved stays unless you switch this on.'}`}
              trailing={
                <Switch
                  label="Erase marks that are blank in the sheet"
                  value={editor.erasesBlanks}
                  onChange={editor.setErasesBlanks}
                />
              }
            />
          )}
          {eitherOrPairs.map(renderPair)}
        </RowGroup>
      )}
    </>
  );
}
