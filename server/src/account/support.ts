import type { Context } from '../context';

export const getSupport = ({ settings }: Context) => ({ email: settings.supportEmail });
