import type { Control } from 'react-hook-form';
import type { MissionRequest } from '../../../domain';
import type { RequestFormValues } from './requestValues';

export type RequestControl = Control<RequestFormValues, unknown, { request: MissionRequest }>;
