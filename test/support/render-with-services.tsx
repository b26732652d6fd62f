import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { ServiceProviders } from '@/app/entrypoint/service-providers';
import type { Services } from '@/app/lifecycle';

/** Renders `element` under the app's providers, without a navigator. `services` comes from `launchServices`. */
export function renderWithServices(element: ReactElement, services: Services) {
  return renderAsync(element, {
    wrapper: ({ children }) => (
      <ServiceProviders services={services}>{children}</ServiceProviders>
    ),
  });
}
