import { defineMessages } from '../define-messages';

export const regionsMap = defineMessages({
  en: {
    title: 'Regions Map',
    mapLabel: 'Map of the places you have visited',
    progress: {
      prefecture: '{{visitedCount}} of {{totalCount}} prefectures',
      state: '{{visitedCount}} of {{totalCount}} states',
      province: '{{visitedCount}} of {{totalCount}} provinces',
      canton: '{{visitedCount}} of {{totalCount}} cantons',
      county: '{{visitedCount}} of {{totalCount}} counties',
      region: '{{visitedCount}} of {{totalCount}} regions',
    },
    abroadCount_one: '{{count}} country abroad',
    abroadCount_other: '{{count}} countries abroad',
    hidePins: 'Hide photo pins',
    showPins: 'Show photo pins',
    everywhere: 'Everywhere',
    showPlace: 'Show {{name}}',
    pinLabel: '{{place}}, {{photos}}',
    clusterLabel: 'Zoom in on {{photos}} around {{place}}',
    empty: {
      title: 'Your map is still blank',
      description:
        'Take or import photos with location, and the places you visit fill with color.',
    },
  },
  ja: {
    title: '訪問マップ',
    mapLabel: '訪れた場所の地図',
    progress: {
      prefecture: '{{visitedCount}} / {{totalCount}} 都道府県',
      state: '{{visitedCount}} / {{totalCount}} 州',
      province: '{{visitedCount}} / {{totalCount}} 州・省',
      canton: '{{visitedCount}} / {{totalCount}} 州',
      county: '{{visitedCount}} / {{totalCount}} 県',
      region: '{{visitedCount}} / {{totalCount}} 地域',
    },
    abroadCount_other: '海外 {{count}}の国・地域',
    hidePins: '写真のピンを隠す',
    showPins: '写真のピンを表示',
    everywhere: 'すべて',
    showPlace: '{{name}}を表示',
    pinLabel: '{{place}}、{{photos}}',
    clusterLabel: '{{place}}周辺を拡大、{{photos}}',
    empty: {
      title: '地図はまだ真っ白です',
      description:
        '位置情報つきの写真が増えると、訪れた場所に色がついていきます。',
    },
  },
});
