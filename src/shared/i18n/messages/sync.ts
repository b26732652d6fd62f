import { defineMessages } from '../define-messages';

export const sync = defineMessages({
  en: {
    title: 'iCloud sync',
    footer:
      'Notes, Places to Skip and settings sync through your own iCloud. Photos and searches never do.',
    syncNow: 'Sync now',
    states: {
      syncing: 'Syncing…',
      synced: 'Synced',
      waitingForNetwork: 'Waiting for network',
      quotaExceeded: 'iCloud full',
      retrying: 'Couldn’t sync',
      accountChanged: 'Not syncing',
      notSyncing: 'Not syncing',
    },
    details: {
      syncing: 'Checking for changes',
      waitingForNetwork:
        'Changes are saved on this phone and sync when you’re back online.',
      quotaExceeded:
        'Changes are saved on this phone. Free up iCloud storage to sync them.',
      retrying: 'Changes are saved on this phone. Tabiobi will try again soon.',
      accountChanged: 'The iCloud account has changed.',
      signedOut: 'Everything stays on this phone. Sign in to iCloud to sync.',
      unsupported:
        'iCloud isn’t available here. Use a backup to move your notes.',
      accountDeclined: 'You chose not to sync with this iCloud account.',
    },
    blockedRecords_one:
      '{{count, number}} change will sync after you update Tabiobi.',
    blockedRecords_other:
      '{{count, number}} changes will sync after you update Tabiobi.',
    accountQuestion:
      'This phone is signed in to a different iCloud account. Upload your notes and places to it?',
    acceptAccount: 'Sync with this account',
    declineAccount: 'Don’t sync',
  },
  ja: {
    title: 'iCloud同期',
    footer:
      'メモ・除外する場所・設定を、あなたのiCloudで同期します。写真と検索履歴は同期しません。',
    syncNow: '今すぐ同期',
    states: {
      syncing: '同期中…',
      synced: '同期済み',
      waitingForNetwork: 'ネットワーク接続待ち',
      quotaExceeded: 'iCloudの容量がいっぱいです',
      retrying: '同期できませんでした',
      accountChanged: '同期していません',
      notSyncing: '同期していません',
    },
    details: {
      syncing: '変更を確認しています',
      waitingForNetwork:
        '変更はこの端末に保存済みです。オンラインに戻ると同期します。',
      quotaExceeded:
        '変更はこの端末に保存済みです。iCloudの容量を空けると同期します。',
      retrying:
        '変更はこの端末に保存済みです。しばらくしてから自動でやり直します。',
      accountChanged: 'iCloudアカウントが変わりました。',
      signedOut:
        'データはこの端末に残ります。同期するにはiCloudにサインインしてください。',
      unsupported:
        'この端末ではiCloudを使えません。メモの移行にはバックアップをご利用ください。',
      accountDeclined: 'このiCloudアカウントとは同期しない設定です。',
    },
    blockedRecords_other:
      '{{count, number}}件の変更は、アプリを更新すると同期されます。',
    accountQuestion:
      '別のiCloudアカウントでサインインしています。メモと場所をこのアカウントにアップロードしますか？',
    acceptAccount: 'このアカウントと同期',
    declineAccount: '同期しない',
  },
});
