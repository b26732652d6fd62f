/** Attributions by topic. Project and license names are the same in every language. */
export const CREDITS = [
  {
    topic: 'outlines',
    sources: [{ name: 'Natural Earth', license: 'Public domain' }],
  },
  {
    topic: 'borders',
    sources: [
      {
        name: 'Timezone Boundary Builder',
        license: '© OpenStreetMap contributors · ODbL 1.0',
      },
      { name: 'country-coder', license: 'ISC' },
    ],
  },
  {
    topic: 'cities',
    sources: [{ name: 'GeoNames', license: 'geonames.org · CC BY 4.0' }],
  },
  {
    topic: 'names',
    sources: [{ name: 'Unicode CLDR', license: 'Unicode License' }],
  },
  {
    topic: 'design',
    sources: [
      { name: 'Inter', license: 'SIL Open Font License 1.1' },
      { name: 'Lucide', license: 'ISC' },
    ],
  },
] as const;
