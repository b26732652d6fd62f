import { STOPS_2024 } from './stops-2024';
import { STOPS_2025 } from './stops-2025';
import { STOPS_2026 } from './stops-2026';

export const ITINERARY = [...STOPS_2024, ...STOPS_2025, ...STOPS_2026];
