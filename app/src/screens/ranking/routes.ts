export type RankingRoutes = {
  YearlyFigures: undefined;
  FigureTable: { tableId: string; reportingYear: number };
  FacultyTable: undefined;
  FacultyImport: undefined;
  NbaIndices: { reportingYear: number };
};
