export { LeaderboardTab } from './components/leaderboard-tab';
export { LeaderboardContext } from './hooks';
export { LeaderboardService } from './leaderboard-service';
