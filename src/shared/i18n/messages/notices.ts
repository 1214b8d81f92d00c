import { defineMessages } from '../define-messages';

export const notices = defineMessages({
  en: {
    title: 'Notifications',
    bellLabel: 'Notifications, %{count} unread',
    request: '%{name} sent you a friend request',
    accepted: '%{name} accepted your friend request',
    removed: '%{name} removed you from their friends',
    new: 'New',
    requestAccepted: 'Accepted',
    emptyTitle: 'No notifications yet',
    emptyText: 'Friend requests and replies show up here.',
  },
  tr: {
    title: 'Bildirimler',
    bellLabel: 'Bildirimler, %{count} okunmamış',
    request: '%{name} sana arkadaşlık isteği gönderdi',
    accepted: '%{name} arkadaşlık isteğini kabul etti',
    removed: '%{name} seni arkadaşlarından çıkardı',
    new: 'Yeni',
    requestAccepted: 'Kabul edildi',
    emptyTitle: 'Henüz bildirim yok',
    emptyText: 'Arkadaşlık istekleri ve yanıtları burada görünür.',
  },
});
