/** Other invented riders of the same landscape, to follow and to compare with. */
export const SAMPLE_NEIGHBOURS = [
  'Ines Carvalho',
  'Tom Lindqvist',
  'Priya Raman',
  'Mateo Ibarra',
  'Hanna Novak',
  'Kofi Mensah',
  'Yuki Morita',
  'Freya Dalgaard',
  'Omar Haddad',
  'Lucia Ferraro',
  'Pieter Claes',
  'Maeve Doherty',
].map((name, i) => ({ name, seed: 101 + i }));
