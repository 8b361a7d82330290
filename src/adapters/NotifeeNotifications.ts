export class NotifeeNotifications {}
