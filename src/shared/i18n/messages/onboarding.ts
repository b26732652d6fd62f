import { defineMessages } from '../define-messages';

export const onboarding = defineMessages({
  en: {
    stepCount: 'Step {{stepNumber}} of {{stepCount}}',
    continue: 'Continue',
    skip: 'Not now',
    access: {
      title: 'Your trips are already in your photos',
      hint: 'Tabiobi turns when and where you took them into a travel calendar. It needs access to your library to begin.',
      onDevice: 'Everything happens on this phone',
      noUpload: 'Your photos are never copied or uploaded',
      noTracking: 'No ads, no analytics, no account',
      continueWithout: 'Continue Without Photos',
    },
    home: { title: 'Where do you live?' },
    skipPlaces: {
      title: 'Skip your everyday places',
      suggested: 'Found in your photos',
      evidence_one: '{{count, number}} day since {{month}}',
      evidence_other: '{{count, number}} days since {{month}}',
      changeLater: 'You can change these at any time in Settings.',
      noneFound: 'No everyday places found yet',
      noneFoundHint:
        'Add your home now, or Tabiobi will suggest it once you have taken more photos there.',
      finish: 'Show My Calendar',
    },
  },
  ja: {
    stepCount: '{{stepNumber}} / {{stepCount}}',
    continue: '次へ',
    skip: 'あとで',
    access: {
      title: '撮りためた写真が、\n旅のカレンダーに。',
      hint: '撮影した日時と場所から、旅を見つけます。\nまずは写真へのアクセスを許可してください。',
      onDevice: '写真はこの端末の中だけで読み取ります',
      noUpload: 'コピーもアップロードもしません',
      noTracking: '広告・データ収集・会員登録はありません',
      continueWithout: '写真なしで続ける',
    },
    home: { title: 'お住まいはどちらですか？' },
    skipPlaces: {
      title: 'いつもの場所を除外',
      suggested: '写真から見つけた場所',
      evidence_other: '{{month}}から{{count, number}}日撮影',
      changeLater: '設定からいつでも変更できます。',
      noneFound: 'いつもの場所はまだ見つかりません',
      noneFoundHint:
        '自宅は今すぐ追加できます。写真が増えたら、Tabiobiからも提案します。',
      finish: 'カレンダーを見る',
    },
  },
});
