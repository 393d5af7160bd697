// Written by scripts/surveyRoads.ts.
export const SURVEYED_ROADS = [
  {
    from: 'Reedmere',
    to: 'Saltby',
    polyline:
      '_jfbGvfwfUrDsFrD?fJrFrDpFrDrFpDfNrDrFrDrFrDpFrDrFrDrFrDrFrDrFfJpFrD?rD?rD?rD?rD?pD?rD?rD?rD?rD?rD?rD?rD?rD?fJrFfJrFrD?pD?fJsFrDsFrDqFrDsFrDsF',
  },
  {
    from: 'Reedmere',
    to: 'Millbrook',
    polyline:
      '_jfbGvfwfUsDsFsD?gJrFgJpFsD?eJqFgJsFsDsFsDgN?sF?qF?sF?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sF?sF?sFsDeNsDgNsDgNsDeNsDgNsDsFsDsFsDqFsDsFsDsFqDsFsDsFsDqFgJsFgJsFgJsFsDsFsDeN?sF?sF?sF?sF?sF?qF?sF?sF?sF?sF?qF?sFrDgN?sF',
  },
  {
    from: 'Saltby',
    to: 'Heron Lock',
    polyline:
      '}}~aGfkyfUsD?sDfN?pF?rF?rF?rF?rF?rF?pFrDfNrDfNrDpFrDrFrDrFrDrFfJrFrD?rD?pD?rD?rD?rD?rD?fJsFfJsFfJsFrDsFrDqFrDsFrDsFpDsFrDsFrDqFfJsFfJsFfJsFrD?rD?rD?rD?rD?rD?pD?fJrFrDrFfJrFfJpFfJrFfJrFfJrFpD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?pD?rD?rD?rD?rD?fJsFfJsFfJsFfJqFrDsFrDsFpDsFrDsFrDsFrDqFrDsFrDgNrDeNrDgNrDgNrDsFrDqFrDsFfJsFrD?',
  },
  {
    from: 'Saltby',
    to: 'Ashford',
    polyline:
      '}}~aGfkyfUsD?sDfN?pF?rF?rF?rF?rF?rF?pFrDfNrDfNrDpFrDrFrDrFrDrFfJrFrD?rD?pD?rD?rD?rD?rD?fJsFfJsFfJsFrDsFrDqFrDgNrDgNpDeNrDsFrDsFrDsFrDsFrDqFrDgNrDgNrDeN?sF?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sF?sFrDgNrDeNrDgNrDeNrDgNrDgNpDsFrDqFrDsFrDsFrDsFrDsFrDeNrDgN?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sFsDgNsDgNsDeNsDgNsDeNsDsFsDsFeJsFgJsFgJsFgJqFgJsFgJsFgJsFsD?qD?sD?sD?sD?sD?sD?sD?sD?gJrFsDrFsDrFsDpFsDrF',
  },
  {
    from: 'Heron Lock',
    to: 'Long Acre',
    polyline:
      'u|maGnwvfUsDsFgJsFgJsFsDqFsDsFsDgNsDeNsDgNsDgNsDeNsDgN?sF?sF?sF?qF?sF?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sF?sFrDgNrDeNrDgNrDeNrDgNrDgNrDeNrDgN?sF?sF?sF?qF?sFrDgNrDeNrDgNrDgNrDeN?sF?sF?sF?sF?sF?qF?sF?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sFpDgNrDeNrDgNrDgNrDqFrDsFrDsFfJsFfJsFrD?rD?rD?',
  },
  {
    from: 'Millbrook',
    to: 'Ashford',
    polyline:
      'oclbGdpgfUfJsFrD?rD?rD?fJqFfJsFdJsFrD?rD?fJrFfJrFfJpFfJrFfJrFrDrFpDrFrDrFfJpFrD?rD?rD?rD?rD?rD?rD?rD?rD?rD?dJqFfJsFfJsFfJsFrDsFrDeNrDgN?sF?sF?sF?qF?sF?sF?sF?sF?qFrDgNrDgNrDeNrDsFrDsFpDsFrDsFrDqFfJsFfJsFfJsFfJsFrD?rD?rD?pD?rD?rD?rD?fJrFfJrFfJrFfJrFrDpFrDrFrDrFpDrFrDdN?rF',
  },
  {
    from: 'Millbrook',
    to: 'Foxley',
    polyline:
      'oclbGdpgfUfJsFfJqFfJsFfJsFdJsFfJsFrDsFrDeN?sF?sF?sFsDeNsDgNsDsFsDsFeJqFgJsFgJsFsD?sD?sD?sD?sD?sD?sD?sD?qD?sD?sD?sD?gJrFgJrFsD?sD?sD?sD?sD?sD?sD?eJsFgJsFsDsFsDeNsDgNsDgNsDeN?sF?sF?sF?sF?sF?qF?sFrDgNrDeNrDgNrDgNrDeNrDgN?sF?sF?sF?qF?sF?sFsDgNsDqFsDgNsDgNsDeNsDgNsDgN?sF?qFrDgNrDgNrDeNrDsFrDsFrDsFrDsFrDqFrDgNpDgNrDeN?sF?sF?sF?sF?qF?sF?sFsDgN',
  },
  {
    from: 'Ashford',
    to: 'Long Acre',
    polyline:
      'we}aGvncfUrDeNrDsFfJsFfJsFrD?rD?rD?rD?rD?rD?rD?pD?rD?rD?fJrFfJrFfJrFfJpFfJrFfJrFdJrFrDrFrDdNrDfNrDfN?pF?rF?rFrDfNrDdNrDfNrDrFrDrFfJrFrD?pD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?fJsFdJsFrD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?pD?rD?rD?rD?rD?fJsFfJsFfJsFrDqFrDgNrDgNrDeN?sF?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sFpDgNrDeNrDgNrDgNrDqFrDsFrDsFfJsFfJsFrD?rD?rD?',
  },
  {
    from: 'Ashford',
    to: 'Oakridge',
    polyline:
      'we}aGvncfUrDeNrDsFfJsFfJsFfJsFfJqFrD?rD?rD?dJsFrDsFrDsFrDsFrDsFrDqFrDgNrDgNrDeNrDgNrDgN?qFsDgNsDgNsDeNsDgNsDgNsDeNsDgNsDgN?qF?sFsDgNsDgNsDqFeJsFsD?sD?sD?sD?sD?sD?gJsFgJsFgJsFeJsFsD?sD?gJqFgJsFsDgN?sFsDeNsDsFsDsFsDsFsDeNsDgNsDgN?sFrDeNrDsFrDsFrDsFrDqFfJsFfJsFfJsFrD?rD?rD?pD?rD?rD?rD?',
  },
  {
    from: 'Long Acre',
    to: 'Cider Hill',
    polyline:
      '_nkaGhm_fU?sF?qF?sF?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sF?sF?sFsDeNsDgNsDgNsDeNsDgNsDgNsDeNsDgN?sF?qF?sF?sF?sF?sF',
  },
  {
    from: 'Foxley',
    to: 'Oakridge',
    polyline:
      'inobGfupeUrDsFfJqFrD?fJpFrDrFrDrFrDfNrDrFrD?rDsFrDgNrDgNpDqFfJsFrD?rD?rD?fJrFrDpFrDrFrDrFrDrFrDrFrDrFpDpFrDrFfJrFfJrFrD?rD?rD?rD?rD?rD?rD?rD?rD?pD?rD?rD?fJsFfJsFfJsFfJqFrD?rD?rD?rD?pD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?pD?rD?rD?rD?rD?rD?rD?fJsFrD?rD?rD?rD?rD?dJsFfJsFfJsFrD?rD?rD?rD?rD?rD?rD?rD?dJrFrD?rD?rD?',
  },
  {
    from: 'Foxley',
    to: 'Larkfield',
    polyline:
      'inobGfupeUrDsFfJqFrD?fJpFrDrFrDrFrDfNrDrFrD?rDsFrDgNrDgNpDeNrDsFrDsFfJsFfJsFrDqFrDsFrDsFrDsFfJsFrDqFpDsFrDsFrDsFrDgNrDeNrDgNrDeNrDsFrDsFrDsFrDsFrDsFrDeNrDgNrDgN?qFpDgN?sF?sF?qF?sF?sF?sF?sF?sF?qF?sF?sF?sF?sF?sFqDeN?sF?sF?sF?qF?sF?sF?sF?sFsDeN?sFrDgN?sF?sF?qFpDgNrDgNrDeNrDsFrDgNrDeNrDgNrDgN?sF?qF',
  },
  {
    from: 'Oakridge',
    to: 'Cider Hill',
    polyline:
      'oz|aGz|peUrDsFrD?fJrFfJrFrD?rD?rD?rD?rD?pD?rD?rD?fJrFfJrFfJpFfJrFrDrFrDrFrDrFrDpFpDrFrDrFfJrFfJrFfJrFfJpFrD?rD?rD?rD?dJqFfJsFfJsFfJsFfJsFrD?rD?rD?rD?rD?pD?rD?rD?rD?rD?fJsFrDqFrDsFrDsFrDsFrDsFrDeNrDgNrDgNpDeNrDsFfJsFrD?rD?rD?rD?fJrFfJrFfJrFdJpFfJrFrD?rD?rD?',
  },
  {
    from: 'Oakridge',
    to: 'Stonegate',
    polyline:
      'oz|aGz|peUrDsFrD?fJrFfJrFrD?rD?rD?rD?rD?pD?fJsFfJsFrDsFrDqFrDgNrDgN?sF?qF?sF?sF?sF?sFsDeNsDgNsDgNsDeNsDgNsDeNsDgNsDgN?sF?qF?sF?sF?sF?sF?sF?qFqDgN?sF?sFsDeNsDsFsDsFsDsFsDsFgJqFsDsFsDsFgJsFgJsFeJsFsDeNsDgNsDeNsDgNsDgNrDeN?sFrDgN?sF?sF?qF?sF?sF?sFrDeNrDgN?sF?sF?sF?qF?sF?sF?sF?sF?sF?qF?sFrDgNpDeNrDsFrDgNrDgN?qFrDgNrDsFfJsFfJqFrD?fJpFrDrFdJrFfJrFfJrFfJpFrD?rD?fJrFrDrFrDfN?rFsDdNsDfN?rFsDdN',
  },
  {
    from: 'Cider Hill',
    to: 'High Fold',
    polyline:
      '_{laGfupeUgJsFgJqFeJsFgJsFgJsFgJsFgJsFsDqFsDsFsDsFsDsFsDsFsDeNqDsFsDsFsDgN?qFrDgNrDsFpDeN?sFeJsFgJsF?sFrDeNrDgNrDgN?sFpDeNfJsFrDsFrDeNrDgNrDsFrDsFrDsFrDeNrDgNrDsFrDeNrDgNrDgNpDeN?sF?sFqDgNsDqFsDsFsDsF',
  },
  {
    from: 'Larkfield',
    to: 'Stonegate',
    polyline:
      'sofbGz~{dUrDsFrD?rD?rDdN?rF?rF?rF?rFsDdNsDfN?rFrD?fJsFrDsFdJsFfJrFrD?rD?fJsFrDqFfJsFfJsFrDsFrDgNrDeN?sFsDgN?qFrDgN?sF?sF?sFpDeNrDgNrDsFrD?fJrFfJrFfJrFrD?fJrFrDpFpDrFrDfNfJrFrD?rD?rD?rD?rD?rDgNrDgNrDeNrDsFrDgN?qF?sFrDgNdJsFrD?fJsFrD?rD?fJrFfJrFfJrFrDrFrDdNpDfNfJrFfJrFfJpFrD?rD?fJrFrDrFrDfN?rFsDdNsDfN?rFsDdN',
  },
  {
    from: 'Larkfield',
    to: 'Ravenscar',
    polyline:
      'sofbGz~{dUsDgNsDsFsDsFsDqFsDgN?sF?sF?sF?qFsDgNsDsFeJsFsD?sD?sD?gJqFgJsFsDsFsDsFsDgNsDeNsDgNsDgNqDqFsDgNsDsFsDsFgJqFsDsFgJsFsD?sD?sD?sD?sD?eJrFgJrFsD?gJpFgJrFsD?gJsFsDqFsDgN?sFrDgNrDqFrDgN?sFrDgNrDqFfJsFfJrFfJpFfJqFpDgNqDgNgJqFgJsFgJsFsDgNsDsFgJqFsDgNsDsFsDgN?qF?sFrDgNrDsFrD?rD?fJrFfJrFrD?rD?rD?fJsFpD?fJsFfJqFrDsFrDsFrDsFrDsFfJsFrDqFrDsFrDsF',
  },
  {
    from: 'Stonegate',
    to: 'High Fold',
    polyline:
      'mdyaG`n|dUrD?rDrFrDfNrDdNrDrFdJrFrD?rD?rD?rD?fJsFfJsFrD?rD?rD?rD?pD?fJqFfJsFfJsFfJsFrD?rD?rD?fJrFrDrFpDrFfJpFrDrFfJrFfJrFfJrFrD?rD?rD?rD?rD?pD?fJrFfJpFrD?rD?fJrFrDrFrDrFrDdN?rF?rF?rF',
  },
  {
    from: 'Stonegate',
    to: 'Elk Hollow',
    polyline:
      'mdyaG`n|dUrD?rDrF?rFsDfNsDdNsDrFgJrFsD?gJrFsD?sD?sD?qD?sD?sD?sD?sD?gJsFgJsFgJsFgJsFsDeN?sF?sF?sF?sFsDeN?sF?sFqDeNsDgNsDgN?sFsDeN?sF?sFsDeNsDgN?sFsDgNsDeN?sFsDgN?sF?qFrDgN?sF?sFrDeNrDgNrDsFfJsFsDqFsDsF?sFrDgNrDsFrDqFrDsFpDgNrDsFfJqFrDsFrDgNsD?sD?sD?sD?sD?qD?sD?gJsFsDsFsDeNsDsFsDgN?sFrDeNrDgNrDsFrDqFrDsFrDsFdJsFrD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?fJsF',
  },
  {
    from: 'High Fold',
    to: 'Pinecrest',
    polyline:
      'qmnaGv~`eU?sF?sFsDeNsDgNsDgNsDqFgJsFsD?sD?sD?sD?sD?qD?sD?sD?sD?sD?sD?gJsFgJsFgJsFsDsFgJqFqDgNsDgNsDeN?sFrDgNrDsFdJqFrDsFrDsFrDsFrDsFrDeNrDsFrDsFrDsFrDsFfJqFrDsFrDsFpDgNrDeNrDsFrDgNrDgNrDqFrDgNrDsFrDeN?sF?sF?sF?sF?sFsDeNsDgNsDgN?qF?sFrDgN?sF?qF?sF?sFrDgN?sFsDeN?sFsDgN?sF?qF?sF?sFrDgNrDqFrDgN?sF?sF?sFrDeN?sF?sF',
  },
  {
    from: 'Ravenscar',
    to: 'Elk Hollow',
    polyline:
      '{pjbGxcjdUdJsFrD?fJsFfJrFrD?rD?fJsFrD?fJsFdJqFrDsFrDsFrDsFrDsFrDqFfJsFfJsFrDsFrDsFrDeNrD?dJpFfJrFrD?fJrFfJrFfJsFfJsFrDsFrDqFdJsFfJsFfJsFrD?rDrF?rF?rFrDdNrDrFrDrFrDrFrDrFfJpFpD?fJrFfJrFfJrFfJsFrDsFrDrF?rFsDrFsDdN?rFrDfNrDrFfJpFrD?rD?pD?fJrFrD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?rD?',
  },
  {
    from: 'Ravenscar',
    to: 'Snowgate',
    polyline:
      '{pjbGxcjdUdJsFrD?fJsFfJrFrD?rD?fJsFrD?fJsFdJqFrDsFrDsFrDsFrDsFrDqFfJsFfJsFrDsFrDsFrDeNsDgNgJsFgJsFsD?sD?gJsFsDqFsDsFeJsFgJsFsD?sD?sD?sD?gJsFgJqFgJsFsDsF?sF?sFsDeNfJpFrDrFrDfNrDgNfJsFfJqFfJsFrDgNsDeNsDsFsDsFsDsFsDsFsDsFsDqFsDsFsDsFsDsFsDsFsDeNqDgNsDsFsDsFsDqFsDgN?sF?sF?sF?qF?sFsDgNgJsFsDsFsDeN?sFrDgNrDqFrDsFrDsFrDgNfJsFrDqFrDsFdJsFfJsFrD?rD?rD?',
  },
  {
    from: 'Elk Hollow',
    to: 'Pinecrest',
    polyline:
      's|zaGfbkdUsDsFsD?sD?sD?sD?sD?sD?sD?gJqFgJsFsD?eJrFsD?gJpFgJrFsD?sD?gJrFgJrFsDfN?pF?rF?rFsDfN?pF?rF?rFrDfNrDdNrDfNrDrFrDrFrDrFrDdNrDrFrDrFfJrFfJpFsDfN?rFrDfNdJpFfJrFfJrFfJrFfJrFfJrFfJpFrDrFdJrFrD?rD?rD?rD?rD?fJrFrDrFfJpFfJqFrD?pD?rD?rD?rD?rD?rD?rD?rD?fJsFfJsFfJsFdJsFrD?fJqFrDsFrDgNrDsFrDeN?sF?sFrDgNrDeNrDgNrDsFfJsFdJqFrDsFfJsFfJsFfJsFrDsFrDeNrDgNrDgNrDqFrDsFdJsFrD?fJsFfJsFrDqFrDgN?sF?sF?sFrDeN?sF?sF',
  },
  {
    from: 'Elk Hollow',
    to: 'Eagle Tarn',
    polyline:
      's|zaGfbkdUdJsFfJqFrDsFrDgN?sF?sF?qF?sFsDgN?sF?qFsDgNsDgNsDeNrDgNrDgNsDeNgJsFqDgNsDeNsDgN?sF?sFsDeNrDgNsDsFsDsFsDqFsDgN?sFrDgNsDeNrD?fJrFsDgNsDgN?sF?qFrDgNrDgNfJqFrD?dJpFfJrFrD?rD?fJsFrD?rD?rD?rD?rD?rD?rDeNdJsFrD?fJrFrD?fJsFrDsFsDsFsDeNgJsFsD?gJsF?sFrD?fJsFrDeN?sFrDgNsDeN?sF?sF?sF?sFsDeNsDgNsDgNsD?eJsFgJqFgJsFsDsFsDsFsDsFsDeN?sF?sF?sF?sFsDeN?sFsDgN?sF?qFrDgNrDgNrDqFfJpF?rF?rF?rF?rF?pF',
  },
  {
    from: 'Pinecrest',
    to: 'Granite Gap',
    polyline:
      'yxnaGd|idU?sFsDeNsDgNrDgN?qF?sFsDgNsDsFsDeNsDgNsDgNgJsFsDqFeJsFgJsFsDsFsDeN?sFrDgNrDsFfJsFrD?dJqFfJsFfJsFfJrFrDgN?sF?qF?sFsDgN?sFrDeN?sF?sF?sF?sF?sFfJrFrDrFrDrFrDfNrDdNpDrFrDfN?rF?pF?rF?rF?rF?rFfJpFrDeNrDgNrDsFrDeNsDgNgJsFsDeNfJsFrD?rD?rDgNrDsFrDsFrDeNrDgN?sFdJqFfJsFfJsFrDsFfJsFrDeNrDsFrD?rDrFrDgNrDgNrDeNpDsFrDsFrDsFrDsFrDqFrDsFrDsFrDsFrDsFrDeN',
  },
  {
    from: 'Snowgate',
    to: 'Eagle Tarn',
    polyline:
      'qiibGtbwcUsD?sD?gJrFgJrFeJrFsDpFgJrFsDfNsDrFsDrFsDpFsDfN?rFrDdNrDrFfJrFrDfN?rF?pF?rFrDfNrDrFfJrFdJpFrDfN?rFrDdNrDrFfJrFfJrFrDrFrDdNrDrFfJrFrDrFdJrFrD?rD?rD?fJsFfJsFfJsFrD?rD?rD?rD?dJsFrDrF?rFfJrFrD?rD?rD?fJsFrD?rD?fJsFdJrFfJsFrDsFfJqFfJsFrDgNrDsFfJsFfJqFdJsFfJsFfJsFrD?fJrFrDfNrDpFfJqFfJsFpDgN?sFrDeNfJsFfJsFrDsFfJsFrDqFfJsFrD?rD?rD?dJsFrD?rD?rD?rD?rD?rD?rD?rD?rD?fJrFfJrFpD?rD?fJsFfJsFrDgNrDeN?sFsDgNsDeN?sF?sF?sF?sFsDeNsDgNsDgNsD?eJsFgJqFgJsFsDsFsDsFsDsFsDeN?sF?sF?sF?sFsDeN?sFsDgN?sF?qFrDgNrDgNrDqFfJpF?rF?rF?rF?rF?pF',
  },
  {
    from: 'Eagle Tarn',
    to: 'Granite Gap',
    polyline:
      'mdyaG~qrcUgJqFsDgN?sF?sF?qF?sFsD?sDdN?rF?rFsDfN?pF?rFrDfN?rFrDdN?rF?rF?rF?rFrDdNrDrFrDfNfJrFrD?fJpFdJrFrD?rD?rDfN?rF?rF?pFrDfNrDfN?rFrDdNrDfN?rFsDdN?rFrDrFrDfNfJpFrDfN?rF?rFrDdN?rFsDfNsDdNsDfNsDfNsDdN?rFfJrFrDrFfJrFdJsFrDsFrDsFrDsFrDqFrDsFrDgNrDgNrDeNrDsFrDgN?qF?sFrDgNrDgNrDeN?sFrDgNpDsFrDeNrDsFrDsFfJsFrD?rD?rD?rD?rD?rD?fJrFdJrFfJrFrDrFrDpFrDrFrDrFrDrFrDrFrDdNfJrFrDrFrDfNdJrFfJpFrD?fJrFrD?fJrFfJsFfJsFdJqFfJsFfJsFrDsFfJsFrDeNrDsFrD?rDrFrDgNrDgNrDeNpDsFrDsFrDsFrDsFrDqFrDsFrDsFrDsFrDsFrDeN',
  },
];
