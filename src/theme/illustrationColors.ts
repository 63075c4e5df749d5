export const lightIllustrationColors = {
  sky: '#E3EEF9',
  paper: '#FFFFFF',
  shade: '#C5D9EE',
  water: '#B9DAF2',
  green: '#D3E8D3',
  ink: '#174A84',
  route: '#1F6FEB',
  beacon: '#F5A623',
  highlight: '#FFFFFF',
};

export type IllustrationColors = typeof lightIllustrationColors;

export const darkIllustrationColors: IllustrationColors = {
  sky: '#1A304A',
  paper: '#31506F',
  shade: '#47688C',
  water: '#1D4670',
  green: '#22493F',
  ink: '#8DBDF5',
  route: '#5B9DFF',
  beacon: '#FFC46B',
  highlight: '#FFFFFF',
};
