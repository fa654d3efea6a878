export type OutlineEntry = { title: string; pageNo: number; level: number };

export type Section = OutlineEntry & {
  id: string;
  manualId: string;
  source: 'outline' | 'user';
  order: number;
};
