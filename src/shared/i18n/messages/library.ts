import { defineMessages } from '../define-messages';

export const library = defineMessages({
  en: {
    accessTitle: 'Tabiobi needs access to your photos',
    accessDescription:
      'Trips are found from when and where each photo was taken. Your photos never leave this phone.',
    allowAccess: 'Allow Access',
    openSettings: 'Open Settings',
    limitedAccess: 'Only the photos you selected are shown.',
    changeSelection: 'Select Photos',
    scanning: 'Reading your photos…',
    scanProgress: '{{scannedCount, number}} of {{totalCount, number}}',
    errors: {
      storageFull:
        'Your phone’s storage is full, so some trips may be missing. Free up space and try again.',
      failed:
        'Couldn’t finish reading your photos, so some trips may be missing.',
    },
  },
  ja: {
    accessTitle: '写真へのアクセスを許可してください',
    accessDescription:
      '撮影した日時と場所から旅を見つけます。\n写真をこの端末の外に送ることはありません。',
    allowAccess: 'アクセスを許可',
    openSettings: '設定を開く',
    limitedAccess: '選択した写真だけを表示しています。',
    changeSelection: '写真を選ぶ',
    scanning: '写真を読み込んでいます…',
    scanProgress: '{{scannedCount, number}} / {{totalCount, number}}',
    errors: {
      storageFull:
        '空き容量が足りないため、一部の旅を表示できません。容量を空けて、もう一度お試しください。',
      failed: '写真を最後まで読み込めなかったため、一部の旅を表示できません。',
    },
  },
});
