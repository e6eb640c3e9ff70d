export function joinTitles({ title, titleZh }: { title: string; titleZh: string }): string {
  return `${title}｜${titleZh}`;
}
