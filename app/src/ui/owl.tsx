// The owl, who asks the questions and brings the news.
import { OWL } from '@storytelling/art/mascot/owl';
import type { ReactNode } from 'react';
import { svgDocument } from './scenery';
import { SvgView } from './svg-view';

const svg = svgDocument(100, 102, OWL);

export function Owl({ size }: { size: number }): ReactNode {
  return <SvgView svg={svg} width={size} height={size} />;
}
