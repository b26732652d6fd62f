import { createSite } from './destinations';
import type { HomeCountry, Site } from './types';

export interface Town {
  home: Site;
  workplace: Site;
  /** Small where people walk and large where they drive. */
  maxRoutineRadiusKm: number;
  dayTripDestinations: readonly Site[];
}

export const TOWNS: Record<HomeCountry, readonly Town[]> = {
  JP: [
    {
      home: createSite('Nakano', 'JP-13', 35.707, 139.664, 40),
      workplace: createSite('Marunouchi', 'JP-13', 35.681, 139.765, 5),
      maxRoutineRadiusKm: 5,
      dayTripDestinations: [
        createSite('Takao', 'JP-13', 35.642, 139.282, 170),
        createSite('Ome', 'JP-13', 35.788, 139.24, 210),
        createSite('Kamakura', 'JP-14', 35.325, 139.55, 15),
        createSite('Kawagoe', 'JP-11', 35.923, 139.485, 20),
        createSite('Narita', 'JP-12', 35.783, 140.318, 30),
        createSite('Tsukuba', 'JP-08', 36.083, 140.111, 25),
      ],
    },
    {
      home: createSite('Ibaraki', 'JP-27', 34.816, 135.568, 15),
      workplace: createSite('Kobe', 'JP-28', 34.695, 135.195, 10),
      maxRoutineRadiusKm: 4,
      dayTripDestinations: [
        createSite('Kyoto', 'JP-26', 35.012, 135.768, 45),
        createSite('Nara', 'JP-29', 34.675, 135.835, 90),
        createSite('Kishiwada', 'JP-27', 34.46, 135.385, 15),
        createSite('Himeji', 'JP-28', 34.835, 134.694, 20),
        createSite('Hikone', 'JP-25', 35.27, 136.26, 90),
      ],
    },
    {
      home: createSite('Nagano', 'JP-20', 36.649, 138.195, 365),
      workplace: createSite('Suzaka', 'JP-20', 36.651, 138.307, 380),
      maxRoutineRadiusKm: 8,
      dayTripDestinations: [
        createSite('Matsumoto', 'JP-20', 36.238, 137.972, 590),
        createSite('Ueda', 'JP-20', 36.402, 138.249, 460),
        createSite('Hakuba', 'JP-20', 36.698, 137.862, 700),
        createSite('Joetsu', 'JP-15', 37.11, 138.25, 15),
        createSite('Komoro', 'JP-20', 36.327, 138.426, 670),
      ],
    },
  ],
  US: [
    {
      home: createSite('Round Rock', 'US-TX', 30.508, -97.679, 225),
      workplace: createSite('Austin', 'US-TX', 30.267, -97.743, 150),
      maxRoutineRadiusKm: 18,
      dayTripDestinations: [
        createSite('San Antonio', 'US-TX', 29.424, -98.494, 200),
        createSite('Waco', 'US-TX', 31.549, -97.147, 140),
        createSite('Burnet', 'US-TX', 30.758, -98.228, 395),
        createSite('Fredericksburg', 'US-TX', 30.275, -98.872, 515),
        createSite('Salado', 'US-TX', 30.947, -97.539, 185),
      ],
    },
    {
      home: createSite('Littleton', 'US-CO', 39.613, -105.017, 1630),
      workplace: createSite('Denver', 'US-CO', 39.748, -104.995, 1600),
      maxRoutineRadiusKm: 15,
      dayTripDestinations: [
        createSite('Boulder', 'US-CO', 40.015, -105.271, 1630),
        createSite('Estes Park', 'US-CO', 40.377, -105.522, 2295),
        createSite('Colorado Springs', 'US-CO', 38.834, -104.821, 1840),
        createSite('Georgetown', 'US-CO', 39.706, -105.697, 2600),
      ],
    },
  ],
  DE: [
    {
      home: createSite('Munich', 'DE-BY', 48.16, 11.57, 515),
      workplace: createSite('Garching', 'DE-BY', 48.249, 11.651, 480),
      maxRoutineRadiusKm: 6,
      dayTripDestinations: [
        createSite('Augsburg', 'DE-BY', 48.369, 10.898, 490),
        createSite('Tegernsee', 'DE-BY', 47.712, 11.758, 745),
        createSite('Landshut', 'DE-BY', 48.537, 12.152, 390),
        createSite('Murnau', 'DE-BY', 47.68, 11.2, 690),
      ],
    },
    {
      home: createSite('Hanover', 'DE-NI', 52.376, 9.741, 55),
      workplace: createSite('Brunswick', 'DE-NI', 52.264, 10.524, 75),
      maxRoutineRadiusKm: 6,
      dayTripDestinations: [
        createSite('Celle', 'DE-NI', 52.624, 10.081, 40),
        createSite('Hamelin', 'DE-NI', 52.104, 9.357, 70),
        createSite('Nienburg', 'DE-NI', 52.641, 9.207, 25),
        createSite('Luneburg', 'DE-NI', 53.249, 10.408, 20),
      ],
    },
  ],
};
