import { defineMessages } from '../define-messages';

export const search = defineMessages({
  en: {
    placeholder: 'Search places and notes',
    places: 'Places',
    dayNotes: 'Day notes',
    photoNotes: 'Photo notes',
    showMore: 'Show more ({{remainingCount, number}})',
    photoMissing: 'Photo not on this phone',
    noResults: 'No results for “{{query}}”',
    noResultsHint:
      'Try a shorter word, or the name of a city, region or country where you took photos.',
    recentSearches: 'Recent searches',
    removeSearch: 'Remove “{{query}}”',
    recentDestinations: 'Recently visited',
    emptyTitle: 'Find any trip again',
    emptyHint:
      'Search for a place where you took photos, or for a word from one of your notes.',
    visitCount_one: '{{count, number}} visit',
    visitCount_other: '{{count, number}} visits',
    tripTo: '{{name}} trip',
    everyday: 'Everyday',
    noVisits: 'No photos from this place anymore',
  },
  ja: {
    placeholder: '場所やメモを検索',
    places: '場所',
    dayNotes: '日のメモ',
    photoNotes: '写真のメモ',
    showMore: 'さらに表示（残り{{remainingCount, number}}件）',
    photoMissing: 'この端末にない写真',
    noResults: '「{{query}}」は見つかりませんでした',
    noResultsHint:
      'もっと短い言葉や、写真を撮った\n街・地域・国の名前でお試しください。',
    recentSearches: '最近の検索',
    removeSearch: '「{{query}}」を履歴から削除',
    recentDestinations: '最近訪れた場所',
    emptyTitle: 'あの旅を、すぐに見つける',
    emptyHint: '写真を撮った場所の名前や、\nメモに書いた言葉で検索できます。',
    visitCount_other: '訪問{{count, number}}回',
    tripTo: '{{name}}の旅',
    everyday: 'ふだんの日',
    noVisits: 'この場所の写真はありません',
  },
});
