export { AddFriendScreen } from './components/add-friend-screen';
export { FriendsNowCard } from './components/friends-now-card';
export { FriendsScreen } from './components/friends-screen';
export { RequestButtons } from './components/request-buttons';
export { isFriendCommand, isPending, type Relation } from './friend-lists';
export { FriendService } from './friend-service';
export { FriendsContext, useRelations } from './hooks';
export { useFriendActions } from './use-friend-actions';
