export const TOPIC_ICONS = {
  study: 'graduationCap',
  work: 'briefcase',
  coding: 'code',
  writing: 'penLine',
  fitness: 'dumbbell',
  other: 'sparkles',
};
