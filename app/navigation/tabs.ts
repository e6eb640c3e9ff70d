export const TAB_NAMES = ['Home', 'Magazines', 'Themes', 'Exams', 'Tutor'] as const;

export type TabName = (typeof TAB_NAMES)[number];

export const tabIcons = {
  Home: 'home',
  Magazines: 'library',
  Themes: 'play-circle',
  Exams: 'school',
  Tutor: 'sparkles',
} as const satisfies Record<TabName, string>;

export interface TabSelection {
  selectedTab: TabName | undefined;
  onSelect: (name: TabName) => void;
}
