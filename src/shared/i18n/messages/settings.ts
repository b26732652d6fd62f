import { defineMessages } from '../define-messages';

export const settings = defineMessages({
  en: {
    trips: 'Trips',
    home: 'Home',
    notSet: 'Not set',
    skipPlaces: 'Places to Skip',
    appearance: 'Appearance',
    themeColor: 'Theme color',
    themeColors: {
      coral: 'Coral',
      amber: 'Amber',
      green: 'Green',
      blue: 'Blue',
      violet: 'Violet',
      gray: 'Gray',
    },
    language: 'Language',
    languages: { system: 'System', en: 'English', ja: '日本語' },
    library: {
      title: 'Photo library',
      footer:
        'Tabiobi only reads your library. Photos are never copied or uploaded.',
      shown: 'Photos shown',
      notShown: 'Not shown',
      rescan: 'Rescan library',
      rescanned: 'Your library is up to date',
      reasons: {
        video: 'Videos',
        screenshot: 'Screenshots',
        screenRecording: 'Screen recordings',
        hidden: 'Hidden photos',
        noTime: 'Photos without a date',
        noLocation: 'Photos without a location',
      },
    },
    backup: {
      title: 'Backup',
      footer:
        'A backup holds your notes and Places to Skip. Importing adds to what is on this phone and keeps newer edits.',
      export: 'Export notes and places',
      import: 'Import from a file',
      exportFailed: 'Couldn’t export. Free up some storage and try again.',
      noteCount_one: '{{count, number}} note',
      noteCount_other: '{{count, number}} notes',
      placeCount_one: '{{count, number}} place',
      placeCount_other: '{{count, number}} places',
      imported: 'Imported {{notes}} and {{places}}',
      nothingNew: 'This file has nothing newer than what is on this phone',
      errors: {
        damaged: 'This file is damaged. Nothing was changed.',
        foreign: 'This isn’t a Tabiobi backup. Nothing was changed.',
        newer:
          'This backup is from a newer version of Tabiobi. Update the app and try again.',
        oversized:
          'This file is larger than the {{maxMegabytes}} MB limit. Nothing was changed.',
        failed:
          'Couldn’t import the file. Nothing was changed. Check your storage and try again.',
      },
    },
    about: {
      title: 'About',
      footer: 'No ads, no analytics, no account.',
      version: 'Version',
      credits: 'Data credits',
      creditsIntro:
        'Places are identified on this phone, with map data that these projects make available.',
    },
    credits: {
      outlines: 'Region outlines and names',
      borders: 'Borders and time zones',
      cities: 'Cities',
      names: 'Place names and codes',
      design: 'Typeface and icons',
    },
  },
  ja: {
    trips: '旅の判定',
    home: '住んでいる地域',
    notSet: '未設定',
    skipPlaces: '除外する場所',
    appearance: '表示',
    themeColor: 'テーマカラー',
    themeColors: {
      coral: 'コーラル',
      amber: 'アンバー',
      green: 'グリーン',
      blue: 'ブルー',
      violet: 'バイオレット',
      gray: 'グレー',
    },
    language: '言語',
    languages: { system: '端末の設定', en: 'English', ja: '日本語' },
    library: {
      title: '写真ライブラリ',
      footer:
        'ライブラリは読み取るだけです。写真をコピーしたり、アップロードしたりすることはありません。',
      shown: '表示中の写真',
      notShown: '表示していない項目',
      rescan: 'ライブラリを読み込み直す',
      rescanned: 'ライブラリを読み込み直しました',
      reasons: {
        video: 'ビデオ',
        screenshot: 'スクリーンショット',
        screenRecording: '画面収録',
        hidden: '非表示の写真',
        noTime: '撮影日時のない写真',
        noLocation: '位置情報のない写真',
      },
    },
    backup: {
      title: 'バックアップ',
      footer:
        'メモと除外する場所をファイルに保存します。読み込むと今の内容に追加され、新しい編集はそのまま残ります。',
      export: 'メモと場所を書き出す',
      import: 'ファイルから読み込む',
      exportFailed:
        '書き出せませんでした。空き容量を確認して、もう一度お試しください。',
      noteCount_other: 'メモ{{count, number}}件',
      placeCount_other: '場所{{count, number}}件',
      imported: '{{notes}}と{{places}}を読み込みました',
      nothingNew: 'このファイルに新しい内容はありませんでした',
      errors: {
        damaged: 'ファイルが壊れています。何も変更していません。',
        foreign: 'Tabiobiのバックアップではありません。何も変更していません。',
        newer:
          '新しいバージョンで作られたバックアップです。アプリを更新してからお試しください。',
        oversized:
          'ファイルが上限の{{maxMegabytes}} MBを超えています。何も変更していません。',
        failed:
          '読み込めなかったため、何も変更していません。空き容量を確認して、もう一度お試しください。',
      },
    },
    about: {
      title: 'このアプリについて',
      footer: '広告も、利用状況の収集も、アカウント登録もありません。',
      version: 'バージョン',
      credits: 'データの出典',
      creditsIntro:
        '場所の判定は、次のプロジェクトが公開している地図データを使って、この端末の中で行います。',
    },
    credits: {
      outlines: '地域の形と名称',
      borders: '国境とタイムゾーン',
      cities: '都市',
      names: '地名とコード',
      design: '書体とアイコン',
    },
  },
});
