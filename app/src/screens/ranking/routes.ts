export type RankingRoutes = {
  YearlyFigures: undefined;
};
