import '../styles/global.css';

import type { ComponentType } from 'react';
import { Text } from 'react-native';

import { AdaptersContext } from '@/shared/dependencies';
import type { Adapters } from '@/shared/ports';

export function createApp(adapters: Adapters): ComponentType {
  return function App() {
    return (
      <AdaptersContext value={adapters}>
        <Text className="p-4 font-sans text-title font-bold text-accent-strong">
          Tabiobi
        </Text>
      </AdaptersContext>
    );
  };
}
