import type { OutcomeAttainment } from '@sopan/domain/accreditation/packAttainment';
import { formatFigure } from '@sopan/domain/actions/figures';
import { ACTION_STATUS_LABELS, type ActionFigure } from '@sopan/domain/actions/types';
import { formatDate, getCalendarDate } from '@sopan/domain/dates';
import { getPoContributions, isBelowTarget } from '@sopan/domain/scoring/attainment';
import { formatList } from '@sopan/domain/text';
import { compact, sortBy } from 'es-toolkit';

import { buildDecimalCell, buildParagraph, buildSubheading } from '../../pdf/report/cells';
import type { ReportBlock, ReportSection } from '../../pdf/report/types';
import type { PackData, TrackedAction } from '../packData';
import { buildTextColumn } from './columns';

const MAX_NAMED_CO_COUNT = 3;

function formatOptionalFigure(figure: ActionFigure | null): string {
  return figure && figure.value !== null ? formatFigure(figure) : 'no data';
}

function describeObservations(data: PackData, { outcome, overall }: OutcomeAttainment): string {
  const { id: poId, target } = outcome;
  if (overall === null) {
    const isMapped = data.courses.some(({ outcomes }) =>
      outcomes.some(({ strengthByPoId }) => poId in strengthByPoId),
    );
    return isMapped ? 'Its COs have no marks yet.' : 'No CO is mapped to it.';
  }
  const weakCos = data.courses.flatMap(({ code, coResults }) =>
    getPoContributions(coResults, poId)
      .filter(({ attainment }) => isBelowTarget({ attainment, target }))
      .map(({ attainment, strength, coResult }) => ({
        name: `${code} ${coResult.code}`,
        shortfall: (target - attainment) * strength,
      })),
  );
  const weakestNames = sortBy(weakCos, [({ shortfall }) => -shortfall])
    .slice(0, MAX_NAMED_CO_COUNT)
    .map(({ name }) => name);
  return compact([
    isBelowTarget({ attainment: overall, target })
      ? `Below the target by ${(target - overall).toFixed(2)}.`
      : 'Target met.',
    weakestNames.length > 0 && `Lowered most by ${formatList(weakestNames)}.`,
  ]).join(' ');
}

/** An action on a CO serves every PO that the CO maps to. */
function servesOutcome({ courses }: PackData, { subject }: TrackedAction, poId: string): boolean {
  if (subject.kind !== 'co') return subject.kind === 'po' && subject.poId === poId;
  const course = courses.find(({ courseId }) => courseId === subject.courseId);
  return poId in (course?.outcomes.find(({ id }) => id === subject.coId)?.strengthByPoId ?? {});
}

function describeActions(data: PackData, poId: string): string {
  const lines = data.actions.flatMap((action, index) => {
    if (!servesOutcome(data, action, poId)) return [];
    const before = formatOptionalFigure(action.openingFigure);
    const after = formatOptionalFigure(action.currentFigure);
    return [`A${index + 1}. ${action.title} (before ${before}, after ${after})`];
  });
  return lines.join('\n') || 'None recorded';
}

function buildActionRegister({ actions, institution }: PackData): ReportBlock[] {
  return [
    buildSubheading('Register of actions'),
    buildParagraph(
      "Before is the figure when the action was opened, and after is the figure when this was prepared: the share of the whole class meeting a CO, or the programme figure of a PO in the action's term.",
    ),
    {
      kind: 'table',
      fileName: '8.1-actions',
      columns: [
        buildTextColumn('No.', 0.6),
        buildTextColumn('Action', 3.4),
        buildTextColumn('Outcome', 2),
        buildTextColumn('Owner', 1.5),
        buildTextColumn('Opened', 1.3),
        buildTextColumn('Status', 1.2),
        { heading: 'Before', width: 0.8 },
        { heading: 'After', width: 0.8 },
      ],
      rows: actions.map((action, index) => ({
        cells: [
          `A${index + 1}`,
          compact([action.title, action.description]).join('\n'),
          action.subjectLabel,
          action.owner.name,
          formatDate(getCalendarDate(action.createdAt, institution.timeZone)),
          ACTION_STATUS_LABELS[action.status],
          formatOptionalFigure(action.openingFigure),
          formatOptionalFigure(action.currentFigure),
        ],
      })),
    },
  ];
}

export function buildImprovementSection(data: PackData): ReportSection {
  return {
    label: 'Table 8.1',
    title: 'Continuous improvement',
    blocks: [
      buildParagraph(
        'Overall attainment against each target, with the actions taken on the outcome or on a CO that maps to it.',
      ),
      {
        kind: 'table',
        fileName: '8.1-continuous-improvement',
        columns: [
          buildTextColumn('Outcome', 1),
          { heading: 'Target', width: 0.8 },
          { heading: 'Attainment', width: 1.15 },
          buildTextColumn('Observations', 3.2),
          buildTextColumn('Actions taken', 4.2),
        ],
        rows: data.attainments.map((entry) => {
          const { id, code, target } = entry.outcome;
          return {
            cells: [
              code,
              buildDecimalCell(target),
              buildDecimalCell(entry.overall, isBelowTarget({ attainment: entry.overall, target })),
              describeObservations(data, entry),
              describeActions(data, id),
            ],
          };
        }),
      },
      ...(data.actions.length > 0 ? buildActionRegister(data) : []),
    ],
  };
}
