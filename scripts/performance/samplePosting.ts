/** A model-written posting for no real employer. */
export const SAMPLE_POSTING = `Senior Supply Chain Analyst

About us
We make and distribute commercial kitchen equipment from three plants and nine warehouses. Our customers range from family restaurants to hospital groups, and most of them have been with us for more than a decade. We are growing quickly, and we want planning to keep pace with sales.

About the role
You will own demand forecasting and inventory management for about 4,000 items. You will report to the Director of Operations and work each day with procurement, finance and the plant schedulers. The role is hybrid, with three days a week on site and occasional travel to suppliers.

What you'll do
- Build and maintain the monthly forecast, and explain its variance to senior leadership.
- Lead the S&OP meeting, prepare its materials in PowerPoint and follow up on every action.
- Set safety stock and reorder points in SAP, and review them as lead times change.
- Write SQL queries against our Snowflake warehouse, and publish dashboards in Power BI or Tableau.
- Run root cause analysis on late orders and stock-outs, and drive continuous improvement with the plants.
- Support contract negotiation and vendor management with cost models and supplier scorecards.
- Work with logistics to choose carriers, consolidate loads and reduce freight spend.
- Document processes, train new planners and mentor two junior analysts.

Requirements
- A bachelor's degree in supply chain management, engineering, economics or a related field.
- At least 5 years of experience in demand planning, purchasing or production planning.
- Advanced Excel, including pivot tables, Power Query and macros.
- Experience with an ERP system such as SAP, Oracle or NetSuite is required.
- A solid grounding in statistics and data analysis, and the judgement to know when a model is wrong.
- Clear written and verbal communication, attention to detail and good time management.

Nice to have
- Python or R for forecasting and automation.
- An APICS certification, or a Lean Six Sigma Green Belt.
- Project management experience on a warehouse management system rollout.
- Spanish is a plus, as two of our main suppliers are in Mexico.

Benefits
We offer medical, dental and vision cover from your first day, a 401(k) with a company match, 20 days of paid time off and a yearly budget for training. The salary range is $92,000 to $118,000, with an annual bonus.

We are an equal opportunity employer. All qualified applicants will be considered without regard to race, religion, sex, national origin, age, disability or veteran status. Tell us if you need a reasonable accommodation at any stage of the process.
`;
