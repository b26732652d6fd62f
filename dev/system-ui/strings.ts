const en = {
  accessTitle: '“Tabiobi” Would Like to Access Your Photo Library',
  accessMessage:
    'Tabiobi uses the dates and places of your photos to find your trips.',
  allowFull: 'Allow Full Access',
  allowLimited: 'Limit Access…',
  deny: 'Don’t Allow',
  delete: {
    title: 'Allow “Tabiobi” to delete this photo?',
    message: 'It will be moved to Recently Deleted.',
    confirm: 'Delete',
  },
  hide: {
    title: 'Allow “Tabiobi” to hide this photo?',
    message: 'It will be moved to the Hidden album.',
    confirm: 'Hide',
  },
  pickerTitle: 'Select Photos',
  photo: 'Photo',
  cancel: 'Cancel',
  done: 'Done',
  settingsTitle: 'System Settings',
  settingsSection: 'Photo Library Access',
  returnToApp: 'Back to Tabiobi',
  accessLevels: {
    denied: 'None',
    limited: 'Limited Access',
    granted: 'Full Access',
  },
};

export type SystemStrings = typeof en;

const ja: SystemStrings = {
  accessTitle: '“Tabiobi”が写真ライブラリへのアクセスを求めています',
  accessMessage: '写真の撮影日と場所から旅を見つけるために使用します。',
  allowFull: 'フルアクセスを許可',
  allowLimited: 'アクセスを制限…',
  deny: '許可しない',
  delete: {
    title: '“Tabiobi”にこの写真の削除を許可しますか？',
    message: '写真は「最近削除した項目」に移動します。',
    confirm: '削除',
  },
  hide: {
    title: '“Tabiobi”にこの写真の非表示を許可しますか？',
    message: '写真は「非表示」アルバムに移動します。',
    confirm: '非表示',
  },
  pickerTitle: '写真を選択',
  photo: '写真',
  cancel: 'キャンセル',
  done: '完了',
  settingsTitle: 'システム設定',
  settingsSection: '写真ライブラリへのアクセス',
  returnToApp: 'Tabiobiに戻る',
  accessLevels: {
    denied: 'なし',
    limited: '制限付きアクセス',
    granted: 'フルアクセス',
  },
};

export const SYSTEM_STRINGS = { en, ja };
