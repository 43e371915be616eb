-- The tables and columns of NHTSA's vPIC dump that the server reads.
CREATE SCHEMA vpic;

CREATE TABLE vpic.wmi (id integer PRIMARY KEY, wmi text, vehicletypeid integer, trucktypeid integer);
CREATE TABLE vpic.wmi_make (wmiid integer, makeid integer);
CREATE TABLE vpic.wmi_vinschema (wmiid integer, vinschemaid integer, yearfrom integer, yearto integer);
CREATE TABLE vpic.vinschema (id integer PRIMARY KEY, tobeqced boolean);
CREATE TABLE vpic.pattern (
    id integer, vinschemaid integer, keys text, elementid integer, attributeid text,
    createdon timestamp, updatedon timestamp
);

CREATE TABLE vpic.make (id integer PRIMARY KEY, name text);
CREATE TABLE vpic.model (id integer PRIMARY KEY, name text);
CREATE TABLE vpic.make_model (makeid integer, modelid integer);

CREATE TABLE vpic.enginemodel (id integer, name text);
CREATE TABLE vpic.enginemodelpattern (
    id integer, enginemodelid integer, elementid integer, attributeid text,
    createdon timestamp, updatedon timestamp
);

CREATE TABLE vpic.vehiclespecschema (id integer, makeid integer, vehicletypeid integer, tobeqced boolean);
CREATE TABLE vpic.vehiclespecschema_model (vehiclespecschemaid integer, modelid integer);
CREATE TABLE vpic.vehiclespecschema_year (vehiclespecschemaid integer, year integer);
CREATE TABLE vpic.vspecschemapattern (id integer, schemaid integer);
CREATE TABLE vpic.vehiclespecpattern (
    id integer, vspecschemapatternid integer, iskey boolean, elementid integer, attributeid text,
    createdon timestamp, updatedon timestamp
);

CREATE TABLE vpic.element (id integer, lookuptable text);
CREATE TABLE vpic.bodycab (id integer, name text);
CREATE TABLE vpic.bodystyle (id integer, name text);
CREATE TABLE vpic.drivetype (id integer, name text);
CREATE TABLE vpic.electrificationlevel (id integer, name text);
CREATE TABLE vpic.engineconfiguration (id integer, name text);
CREATE TABLE vpic.fueltype (id integer, name text);
CREATE TABLE vpic.transmission (id integer, name text);
CREATE TABLE vpic.turbo (id integer, name text);

CREATE INDEX ON vpic.wmi (wmi);
CREATE INDEX ON vpic.wmi_vinschema (wmiid);
CREATE INDEX ON vpic.pattern (vinschemaid);
CREATE INDEX ON vpic.make_model (modelid);
