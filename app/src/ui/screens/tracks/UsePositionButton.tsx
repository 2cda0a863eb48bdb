import type { ReactNode } from 'react';

export const UsePositionButton: (props: {
  onPosition: (lat: number, lon: number) => void;
}) => ReactNode = () => null;
