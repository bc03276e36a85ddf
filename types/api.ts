import type { components } from './api.generated';

export type Schemas = components['schemas'];

export type Category = Schemas['Category'];
export type City = Schemas['City'];
export type HistoricalMap = Schemas['HistoricalMap'];
export type Media = Schemas['Media'];
export type Place = Schemas['Place'];
export type PlaceListItem = Schemas['PlaceListItem'];
export type RecentAddition = Schemas['RecentAddition'];
export type Route = Schemas['Route'];
export type RouteStep = Schemas['RouteStep'];
export type SearchHit = Schemas['SearchHit'];
export type Topic = Schemas['Topic'];
export type Tour = Schemas['Tour'];
export type TourPage = Schemas['TourPage'];
export type TourStop = Schemas['TourStop'];
export type TourSummary = Schemas['TourSummary'];
