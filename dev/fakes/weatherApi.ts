import { ApiError } from '@/models/apiError';
import type { WeatherApi } from '@/models/weather';
import type { DevWorld } from '../world';

export function createFakeWeatherApi(_world: DevWorld): WeatherApi {
  const missing = (): Promise<never> => Promise.reject(new ApiError('noServer'));
  return { fetchWeather: missing, fetchTfrs: missing, fetchNotams: missing };
}
