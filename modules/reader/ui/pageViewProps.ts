import type { Size } from '../logic/fit';

/** What the phone's and the browser's page views both take. */
export type PageViewProps = {
  fileName: string;
  page: number;
  frame: Size;
  /** The pilot has swiped, or followed a link. */
  onPage: (page: number) => void;
  onDrawn: () => void;
  onError: () => void;
};
