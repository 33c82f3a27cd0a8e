import { ApiError } from '@/models/apiError';
import type { WeatherApi } from '@/models/weather';
import type { DevWorld } from '../world';

export function createFakeWeatherApi(_world: DevWorld): WeatherApi {
  return { fetchWeather: () => Promise.reject(new ApiError('noServer')) };
}
