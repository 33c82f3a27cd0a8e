import { ApiError } from '@/models/apiError';
import type { WeatherApi } from '@/models/weather';
import type { HttpClient } from './httpClient';

export function createWeatherApi(_http: HttpClient): WeatherApi {
  return { fetchWeather: () => Promise.reject(new ApiError('noServer')) };
}
