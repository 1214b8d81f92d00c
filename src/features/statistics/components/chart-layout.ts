import type { Axis } from '../axis';

/** The chart's rows, from top to bottom. */
export const TOOLTIP_ROW_HEIGHT = 42;
export const PLOT_HEIGHT = 168;
export const LABEL_ROW_HEIGHT = 26;
export const LEGEND_ROW_HEIGHT = 22;

/** The y coordinate of 0, from the top of the tooltip row. */
export const BASELINE_Y = TOOLTIP_ROW_HEIGHT + PLOT_HEIGHT;

/** The chart's rows have fixed heights, so its text scales only this far. */
export const MAX_CHART_FONT_SCALE = 1.2;

export const GOAL_LINE_STROKE = { strokeWidth: 1.5, strokeDasharray: '4 4' };

export function getValueY(valueSec: number, axis: Axis): number {
  return BASELINE_Y - (valueSec / axis.maxSec) * PLOT_HEIGHT;
}

export function getColumnCenterX(index: number, columnCount: number, width: number): number {
  return ((index + 0.5) * width) / columnCount;
}

/** The column under `x`. A position outside the plot gives the nearest one. */
export function getColumnIndex(x: number, columnCount: number, width: number): number {
  return Math.min(columnCount - 1, Math.max(0, Math.floor((x / width) * columnCount)));
}
