import { range } from 'es-toolkit';

import { drawLine, drawText, measureTextWidth } from '../text';
import { COLORS, CONTENT_WIDTH, PAGE, type PageLayout } from './PageLayout';
import type { ReportChart } from './types';

const CHART_HEIGHT = 205;
const PLOT_HEIGHT = 125;
const AXIS_WIDTH = 16;
const MAX_BAR_WIDTH = 26;
/** Room for the value above a bar that reaches the top of the scale. */
const HEADROOM = 14;
const SECOND_SERIES_COLOR = '#94A3B8';
const TARGET_COLOR = '#B45309';
const LABEL_STYLE = { fontSize: 7, color: COLORS.secondaryText };
const VALUE_STYLE = { fontSize: 6 };

function getSeriesColor({ brandColor }: PageLayout, seriesIndex: number): string {
  return seriesIndex === 0 ? brandColor : SECOND_SERIES_COLOR;
}

function drawLegend(layout: PageLayout, { seriesNames, categories }: ReportChart): void {
  const { document, y } = layout;
  const hasTargets = categories.some(({ target }) => target !== undefined);
  let x = PAGE.left;
  for (const [index, name] of [...seriesNames, ...(hasTargets ? ['Target'] : [])].entries()) {
    if (index < seriesNames.length)
      document.rect(x, y + 2, 9, 7).fill(getSeriesColor(layout, index));
    else document.rect(x, y + 5, 9, 1).fill(TARGET_COLOR);
    drawLine(document, name, { x: x + 13, y, width: CONTENT_WIDTH }, LABEL_STYLE);
    x += measureTextWidth(document, name, LABEL_STYLE) + 28;
  }
}

/** A column chart of one or two series, with each value printed above its bar. */
export function drawChart(layout: PageLayout, chart: ReportChart): void {
  const { document } = layout;
  const { title, seriesNames, categories, maxValue } = chart;
  layout.reserveHeight(CHART_HEIGHT);
  layout.writeText(title, { fontSize: 9.5, isBold: true }, 2);
  drawLegend(layout, chart);

  const baseY = layout.y + 12 + HEADROOM + PLOT_HEIGHT;
  const getY = (value: number): number => baseY - (PLOT_HEIGHT * value) / maxValue;
  const plot = { x: PAGE.left + AXIS_WIDTH, width: CONTENT_WIDTH - AXIS_WIDTH };
  for (const value of range(maxValue + 1)) {
    layout.drawRule(getY(value), { ...plot, color: COLORS.header });
    const box = { x: PAGE.left, y: getY(value) - 5, width: AXIS_WIDTH };
    drawLine(document, String(value), box, LABEL_STYLE);
  }

  const slotWidth = plot.width / categories.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, (slotWidth * 0.8) / seriesNames.length);
  const groupWidth = barWidth * seriesNames.length;
  categories.forEach(({ label, values, target }, index) => {
    const slotX = plot.x + index * slotWidth;
    const groupX = slotX + (slotWidth - groupWidth) / 2;
    values.forEach((value, seriesIndex) => {
      const x = groupX + seriesIndex * barWidth;
      const barY = getY(value ?? 0);
      document.rect(x + 0.5, barY, barWidth - 1, baseY - barY);
      document.fill(getSeriesColor(layout, seriesIndex));
      // The value goes above the target line where that line would strike it through.
      const targetY = getY(target ?? 0);
      const labelY = (targetY < barY && barY - targetY < 10 ? targetY : barY) - 10;
      const box = { x, y: labelY, width: barWidth, align: 'center' as const };
      drawLine(document, value?.toFixed(2) ?? '-', box, VALUE_STYLE);
    });
    if (target !== undefined) {
      document.rect(groupX - 2, getY(target) - 0.5, groupWidth + 4, 1).fill(TARGET_COLOR);
    }
    const box = { x: slotX, y: baseY + 3, width: slotWidth, align: 'center' as const };
    drawText(document, label, box, LABEL_STYLE);
  });
  layout.y = baseY + 30;
}
