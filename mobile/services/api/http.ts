import axios, { type AxiosInstance } from 'axios';

export function createHttp(apiUrl: string): AxiosInstance {
  return axios.create({ baseURL: apiUrl });
}
