import { defineMessages } from '../define-messages';

export const common = defineMessages({
  en: {
    back: 'Back',
    cancel: 'Cancel',
    clearText: 'Clear text',
    close: 'Close',
    delete: 'Delete',
    loading: 'Loading',
    retry: 'Try Again',
    save: 'Save',
    undo: 'Undo',
    saveFailed: 'Couldn’t save. Free up some storage and try again.',
    photoCount_one: '{{count, number}} photo',
    photoCount_other: '{{count, number}} photos',
    dayTrip: 'Day trip',
    flownOver: 'Flown over',
    openSea: 'Open sea',
    tabs: {
      calendar: 'Calendar',
      trips: 'Trips',
      search: 'Search',
      settings: 'Settings',
      photos: 'Photos',
    },
    recovery: {
      title: 'Something went wrong',
      description:
        'Your photos and saved notes are safe. Try again, and if this keeps happening, restart Tabiobi.',
    },
  },
  ja: {
    back: '戻る',
    cancel: 'キャンセル',
    clearText: '入力を消去',
    close: '閉じる',
    delete: '削除',
    loading: '読み込み中',
    retry: 'もう一度試す',
    save: '保存',
    undo: '元に戻す',
    saveFailed:
      '保存できませんでした。空き容量を確認して、もう一度お試しください。',
    photoCount_other: '写真{{count, number}}枚',
    dayTrip: '日帰り',
    flownOver: '上空通過',
    openSea: '海上',
    tabs: {
      calendar: 'カレンダー',
      trips: '旅',
      search: '検索',
      settings: '設定',
      photos: '写真',
    },
    recovery: {
      title: '問題が発生しました',
      description:
        '写真と保存済みのメモはそのまま残っています。繰り返し表示される場合は、アプリを再起動してください。',
    },
  },
});
