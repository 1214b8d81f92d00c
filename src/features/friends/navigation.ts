import { router } from 'expo-router';

export function openAddFriend(): void {
  router.navigate('/add-friend');
}

export function openFriends(): void {
  router.navigate('/friends');
}
