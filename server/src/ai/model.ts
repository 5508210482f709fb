export type AiModels = object;

export const defineAiModels: (sequelize: import('sequelize').Sequelize) => AiModels = () => ({});
