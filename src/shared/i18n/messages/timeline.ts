import { defineMessages } from '../define-messages';

export const timeline = defineMessages({
  en: {
    dayNumber: 'Day {{dayNumber}}',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    bannerLabel: 'Featured photo, {{date}}',
    photoLabel: 'Photo {{position, number}} of {{total, number}}, {{date}}',
    favoriteMark: 'favorite',
    noteMark: 'has a note',
    empty: {
      title: 'No photos on this day',
      description:
        'Photos with a location appear here. You can still write a note.',
    },
    loadFailed: 'Couldn’t load these photos',
  },
  ja: {
    dayNumber: '{{dayNumber}}日目',
    previousDay: '前の日',
    nextDay: '次の日',
    bannerLabel: '{{date}}のハイライト写真',
    photoLabel: '{{date}}の写真、{{total, number}}枚中{{position, number}}枚目',
    favoriteMark: 'お気に入り',
    noteMark: 'メモあり',
    empty: {
      title: 'この日の写真はありません',
      description:
        '位置情報のある写真がここに並びます。\nメモだけ残すこともできます。',
    },
    loadFailed: '写真を読み込めませんでした',
  },
});
