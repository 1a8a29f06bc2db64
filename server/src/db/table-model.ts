import type { Model, ModelStatic } from "sequelize";

/** A Sequelize model whose instances expose the fields of `Row`. */
export type TableModel<Row extends object, NewRow extends object = Row> = ModelStatic<Model<Row, NewRow> & Row>;
