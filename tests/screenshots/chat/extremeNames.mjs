export const LONGEST_NAME = 'Wolfeschlegelsteinhausenberger';
export const RIGHT_TO_LEFT_NAME = 'ليلى عبد الرحمن';
export const CJK_NAME = '山田太郎';
export const LONG_TASK_TITLE =
  'Rewrite the discussion section of the lab report with the second set of results 実験レポート and send it to the tutor';
export const RIGHT_TO_LEFT_TASK_TITLE = 'مراجعة الفصل الثالث من كتاب الأحياء';
