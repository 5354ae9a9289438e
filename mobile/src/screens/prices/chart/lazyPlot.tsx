// A phone has the chart library installed. The web twin fetches it when a chart is first shown.
export { Plot } from './Plot';
