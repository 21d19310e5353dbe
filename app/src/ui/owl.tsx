// The owl, who asks the questions and brings the news.
import { svgDocument } from '@storytelling/art/draw/svg';
import { OWL } from '@storytelling/art/mascot/owl';
import type { ReactNode } from 'react';
import { SvgView } from './svg-view';

const svg = svgDocument([0, 0, 100, 102], OWL);

export function Owl({ size }: { size: number }): ReactNode {
  return <SvgView svg={svg} width={size} height={size} />;
}
